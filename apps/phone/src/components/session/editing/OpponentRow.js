import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../design-system/index.js';
import { sessionPropType } from '../propTypes.js';
import OpponentSheet from './OpponentSheet.js';

export default function OpponentRow({ session }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="people-outline"
        title={t('session:opponent.title')}
        subtitle={session.opponentName ?? t('session:opponent.add')}
        onPress={() => setIsOpen(true)}
      />
      <OpponentSheet session={session} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

OpponentRow.propTypes = { session: sessionPropType.isRequired };
