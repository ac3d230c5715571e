import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDataTask } from '../../context/DataTaskContext.js';
import {
  AppText, Button, GUTTER, Icon, Sheet, SPACING,
} from '../../design-system/index.js';
import PlayerChoice from './PlayerChoice.js';
import TaskProgressCard from './TaskProgressCard.js';

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  messageRow: { flexDirection: 'row', gap: GUTTER },
  message: { flex: 1 },
});

/** Shows a file task's question, the progress that follows it, and its result. */
export default function DataTaskSheet() {
  const { t } = useTranslation();
  const { sheet, closeSheet } = useDataTask();
  if (!sheet) return null;

  const { kind, isProblem } = sheet;
  return (
    <Sheet isVisible title={sheet.title} onClose={closeSheet}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {kind === 'question' && <PlayerChoice question={sheet} onChoose={sheet.onChoose} />}
        {kind === 'progress' && <TaskProgressCard />}
        {kind === 'notice' && (
          <>
            <View style={styles.messageRow}>
              <Icon name={isProblem ? 'alert-circle' : 'checkmark-circle'} color={isProblem ? 'red' : 'green'} />
              <AppText style={styles.message}>{sheet.message}</AppText>
            </View>
            <Button label={t('data:dismiss')} onPress={closeSheet} />
          </>
        )}
      </ScrollView>
    </Sheet>
  );
}
