import { useContext } from 'react';
import { TimeOfDayContext } from '../context/TimeOfDayContext.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({ time: { marginTop: 7, marginBottom: -1 } });

function TimeOfDay() {
  const styles = useStyles();
  const text = useContext(TimeOfDayContext);

  return <WatchText content={{ text, color: 'textMuted' }} variant="status" style={styles.time} />;
}

export default TimeOfDay;
