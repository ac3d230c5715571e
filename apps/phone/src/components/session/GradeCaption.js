import { getGrade } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../design-system/index.js';

export default function GradeCaption({ qualityScore }) {
  const { t } = useTranslation();
  const grade = getGrade(qualityScore);
  return (
    <AppText variant="label" color={grade}>
      {t('labelledValue', { label: t('quality'), value: t(`terms:grade.${grade}`) })}
    </AppText>
  );
}

GradeCaption.propTypes = { qualityScore: PropTypes.number.isRequired };
