import { useMutation } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { checkpointDatabase } from '../../database/connection.js';
import {
  AppText, Button, EmptyState, GUTTER, Screen, TipCard,
} from '../../design-system/index.js';

const DATABASE_COPY = { fileName: 'tinless-database.db', mimeType: 'application/octet-stream' };

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch', gap: GUTTER } });

/** Replaces the app when connectDatabase fails. No action on it deletes data. */
export default function RecoveryScreen({ failure, isRetrying, onRetry }) {
  const { t } = useTranslation();
  const {
    files, logError, openDatabase, shareSheet,
  } = useServices();
  const copyMutation = useMutation({
    async mutationFn() {
      await files.deleteExportFiles();
      // After a checkpoint the copy is one file. If it fails, the log is shared with the database.
      await openDatabase().then(checkpointDatabase).catch((error) => logError('database.checkpoint', error));
      const [uri, ...companionUris] = await files.exportDatabaseFiles(DATABASE_COPY.fileName);
      return shareSheet.shareFile({ ...DATABASE_COPY, uri, companionUris });
    },
  });

  return (
    <Screen>
      <EmptyState
        icon="medkit-outline"
        title={t(`data:recovery.cause.${failure.kind}.title`)}
        message={t(`data:recovery.cause.${failure.kind}.message`)}
      >
        <View style={styles.actions}>
          <Button label={t('common:action.retry')} isBusy={isRetrying} onPress={onRetry} />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('data:recovery.saveCopy')}
            isBusy={copyMutation.isPending}
            onPress={() => copyMutation.mutate()}
          />
          {copyMutation.isError && (
            <AppText variant="caption" color="red" align="center" role="alert">
              {t('data:recovery.copyFailed')}
            </AppText>
          )}
        </View>
      </EmptyState>
      {failure.kind === 'failed' && (
        <TipCard title={t('data:recovery.lastResortTitle')} body={t('data:recovery.lastResort')}>
          <AppText variant="footnote" color="textMuted" selectable>
            {t('data:recovery.details', { reason: failure.error.message })}
          </AppText>
        </TipCard>
      )}
    </Screen>
  );
}

RecoveryScreen.propTypes = {
  failure: PropTypes.shape({
    kind: PropTypes.oneOf(['failed', 'newerVersion']).isRequired,
    error: PropTypes.shape({ message: PropTypes.string }),
  }).isRequired,
  isRetrying: PropTypes.bool.isRequired,
  onRetry: PropTypes.func.isRequired,
};
