import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import {
  AppText, ListGroup, ListRow, SectionHeading,
} from '../../design-system/index.js';
import BackupCard from './BackupCard.js';

/** actions is the result of useDataActions. */
export default function DataActionList({ sessionCount, isBusy, actions }) {
  const { t } = useTranslation();
  return (
    <>
      <BackupCard sessionCount={sessionCount} isDisabled={isBusy} onBackUp={actions.backUp} />

      <SectionHeading>{t('data:filesHeading')}</SectionHeading>
      <ListGroup>
        <ListRow
          icon="download-outline"
          title={t('data:restore.action')}
          subtitle={t('data:restore.hint')}
          isDisabled={isBusy}
          onPress={actions.openFile}
        />
        <ListRow
          icon="person-add-outline"
          title={t('data:sharedSession.action')}
          subtitle={t('data:sharedSession.hint')}
          isDisabled={isBusy}
          onPress={actions.openFile}
        />
        <ListRow
          icon="grid-outline"
          title={t('data:csv.action')}
          subtitle={sessionCount > 0 ? t('data:csv.hint') : t('data:csv.emptyHint')}
          isDisabled={isBusy || sessionCount === 0}
          onPress={actions.exportCsv}
        />
      </ListGroup>
      <AppText variant="footnote" color="textMuted">{t('data:privacyNote')}</AppText>

      <ListGroup>
        <ListRow
          icon="trash-outline"
          color="red"
          title={t('data:deleteAll.action')}
          hasChevron={false}
          isDisabled={isBusy}
          onPress={() => actions.deleteAll(sessionCount)}
        />
      </ListGroup>
    </>
  );
}

DataActionList.propTypes = {
  sessionCount: PropTypes.number.isRequired,
  isBusy: PropTypes.bool.isRequired,
  actions: PropTypes.shape({
    backUp: PropTypes.func.isRequired,
    openFile: PropTypes.func.isRequired,
    exportCsv: PropTypes.func.isRequired,
    deleteAll: PropTypes.func.isRequired,
  }).isRequired,
};
