import { IconLabel } from '../../design-system/index.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';

export default function SyncStatusLabel() {
  const { icon, color, label } = useSyncSummary();
  return (
    <IconLabel isCompact icon={icon} iconColor={color} variant="caption" color="textMuted">
      {label}
    </IconLabel>
  );
}
