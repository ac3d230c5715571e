import { describe, expect, it } from 'vitest';
import { listRallies } from '../../../src/analytics/match/rallies.js';
import {
  createMatchRecord, enterScore, hitSwings, PAUSE, playRallies, playRally, tapPoint, UNDO,
} from './createMatchRecord.js';

const listSwingCounts = (steps) => (
  listRallies(createMatchRecord(steps)).map((rally) => rally.swings.length)
);

describe('listRallies', () => {
  it('gives each rally its server, box and the score after it', () => {
    const rallies = listRallies(createMatchRecord([playRally('me'), playRally('opp')]));

    expect(rallies[1]).toMatchObject({
      server: 'me', box: 'left', myPoints: 1, oppPoints: 1,
    });
  });

  it('restarts the score in each game', () => {
    const rallies = listRallies(createMatchRecord([playRallies(11, 0), playRally('opp')]));

    expect(rallies.at(-1)).toMatchObject({ gameIndex: 2, myPoints: 0, oppPoints: 1 });
  });

  it('marks the rally played at match point', () => {
    const record = createMatchRecord([playRallies(11, 0), playRallies(11, 0)], { bestOf: 3 });

    expect(listRallies(record).at(-1).alert).toEqual({ kind: 'matchPoint', player: 'me' });
  });

  it('adds no rally for a set-score entry', () => {
    const rallies = listRallies(createMatchRecord([enterScore(7, 4), playRally('me')]));

    expect(rallies).toMatchObject([{ myPoints: 8, oppPoints: 4 }]);
  });

  it('leaves out an undone point', () => {
    const rallies = listRallies(createMatchRecord([playRally('me'), UNDO, tapPoint('opp')]));

    expect(rallies.map((rally) => rally.winner)).toEqual(['opp']);
  });
});

describe('the swings of a rally', () => {
  it('are those since the previous point', () => {
    expect(listSwingCounts([playRally('me', 2), playRally('opp', 7)])).toEqual([2, 7]);
  });

  it('exclude the knock-up', () => {
    expect(listSwingCounts([hitSwings(40), playRally('me', 2)])).toEqual([2]);
  });

  it('start at my serve when the knock-up runs straight into it', () => {
    const steps = [hitSwings(40), hitSwings(1, { type: 'serve' }), hitSwings(2), tapPoint('me')];

    expect(listSwingCounts(steps)).toEqual([3]);
  });

  it('exclude hits during the rest between games', () => {
    const steps = [playRallies(11, 0), PAUSE, hitSwings(10), playRally('me', 4)];

    expect(listSwingCounts(steps).at(-1)).toBe(4);
  });

  it('exclude a rally that ended in a let', () => {
    const steps = [playRally('me', 1), PAUSE, hitSwings(6), playRally('me', 2)];

    expect(listSwingCounts(steps)).toEqual([1, 2]);
  });

  it('exclude the swings before a set-score entry', () => {
    expect(listSwingCounts([hitSwings(5), enterScore(1, 0), playRally('opp', 0)])).toEqual([0]);
  });

  it('exclude hits after the last point', () => {
    expect(listSwingCounts([playRally('me', 2), hitSwings(5)])).toEqual([2]);
  });

  it('go to the point that corrects a wrong tap', () => {
    expect(listSwingCounts([playRally('me', 5), UNDO, tapPoint('opp')])).toEqual([5]);
  });

  it('are not split by an accidental tap that was undone', () => {
    const steps = [hitSwings(3), tapPoint('me'), hitSwings(3), UNDO, tapPoint('opp')];

    expect(listSwingCounts(steps)).toEqual([6]);
  });

  it('keep their order when two points are undone and entered again', () => {
    const steps = [
      playRally('me', 2), playRally('me', 7), UNDO, UNDO, tapPoint('opp'), tapPoint('me'),
    ];

    expect(listSwingCounts(steps)).toEqual([2, 7]);
  });

  it('are unknown when more points are entered together than rallies were seen', () => {
    expect(listSwingCounts([playRally('me', 4), tapPoint('opp')])).toEqual([0, 0]);
  });
});
