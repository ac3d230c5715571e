import { expect, it } from 'vitest';
import { dimView } from '../../src/views/dimming.js';
import { createControl, createGridBlock, createListView } from '../../src/views/parts.js';

it("removes a primary control's fill, and keeps its texts visible on black", () => {
  const control = createControl('resumeSession', { label: 'Resume', variant: 'primary' });

  const { blocks: [grid] } = dimView(createListView([createGridBlock('actions', [control])]));

  expect(grid.controls[0]).toMatchObject({ fillColor: 'background', textColor: 'accent', captionColor: 'accent' });
});
