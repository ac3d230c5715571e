import { listFocusMeasurements, SHOT_TYPES, STROKE_SIDES } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { subjectPropType } from '../../components/focus/focusPropTypes.js';
import { ListGroup, ListRow, SelectChip } from '../../design-system/index.js';

/** Edits subject. A measurement with no target for a newly chosen shot type is replaced. */
export default function SubjectPicker({ subject, onChange }) {
  const { t } = useTranslation();
  const createOptions = (values, term) => values.map((value) => ({ value, label: t(`terms:${term}.${value}`) }));

  function updateSubject(changes) {
    const { shotType, strokeSide, measurement } = { ...subject, ...changes };
    const measurements = listFocusMeasurements(shotType);
    onChange({
      shotType,
      strokeSide,
      measurement: measurements.includes(measurement) ? measurement : measurements[0],
    });
  }

  const renderChipRow = (field, values) => (
    <ListRow
      title={t(`focus:choose.${field}`)}
      trailing={(
        <SelectChip
          label={t(`focus:choose.${field}`)}
          options={createOptions(values, field)}
          value={subject[field]}
          onChange={(value) => updateSubject({ [field]: value })}
        />
      )}
    />
  );

  return (
    <ListGroup>
      {renderChipRow('shotType', SHOT_TYPES)}
      {renderChipRow('strokeSide', STROKE_SIDES)}
      {renderChipRow('measurement', listFocusMeasurements(subject.shotType))}
    </ListGroup>
  );
}

SubjectPicker.propTypes = {
  subject: subjectPropType.isRequired,
  onChange: PropTypes.func.isRequired,
};
