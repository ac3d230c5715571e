import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText, Card, Icon, MIN_TOUCH_SIZE, SPACING, Touchable,
} from '../../../design-system/index.js';
import { formatPoints } from '../../../utils/formatSessions.js';
import { insightsPropType } from '../propTypes.js';
import LeadChart from './LeadChart.js';

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: SPACING.lg },
  chart: { flex: 1 },
});

/** The lead through each game. A row opens that game's rallies. */
export default function GameLeadCard({ sessionId, insights }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scoreStyle = { minWidth: SPACING.xxl * useWindowDimensions().fontScale };
  return (
    <Card title={t('session:rallies.title')} accessory={t('session:rallies.lead')}>
      <View style={styles.rows}>
        {insights.games.map((game) => {
          const { gameIndex } = game;
          const score = formatPoints(game);
          return (
            <Touchable
              key={gameIndex}
              aria-label={t('labelledValue', { label: t('session:game', { gameIndex }), value: score })}
              onPress={() => navigation.navigate('RallyList', { sessionId, gameIndex })}
              style={styles.row}
            >
              <AppText variant="caption" color="textMuted" isTabular style={styles.label}>
                {t('session:gameShort', { gameIndex })}
              </AppText>
              <View style={styles.chart}>
                {game.rallies.length > 0
                  ? <LeadChart game={game} scaleGames={insights.games} height={MIN_TOUCH_SIZE} />
                  : <AppText variant="caption" color="textMuted">{t('session:rallies.none')}</AppText>}
              </View>
              <AppText variant="figureSmall" align="right" style={scoreStyle}>{score}</AppText>
              <Icon name="chevron-forward" size={14} color="textMuted" />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

GameLeadCard.propTypes = {
  sessionId: PropTypes.string.isRequired,
  insights: insightsPropType.isRequired,
};
