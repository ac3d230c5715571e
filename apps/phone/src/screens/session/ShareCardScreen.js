import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext.js';
import {
  Button, ListGroup, Screen, SegmentedControl, SwitchRow,
} from '../../design-system/index.js';
import { formatPlayerNames } from '../../utils/formatSessions.js';
import { recordPropType } from '../../components/session/propTypes.js';
import { CARD_SIZES } from '../../components/share/cardLayout.js';
import CardPreview from '../../components/share/CardPreview.js';
import ShareCard from '../../components/share/ShareCard.js';
import { useShareImage } from './useShareImage.js';
import { withSessionRecord } from './withSessionRecord.js';

function ShareCardScreen({ record }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const captureRef = useRef(null);
  const [sizeName, setSizeName] = useState('post');
  const [shouldShowNames, setShouldShowNames] = useState(false);
  const [shouldShowNote, setShouldShowNote] = useState(false);
  const names = formatPlayerNames(record.session, t);
  const note = record.session.notes.trim() || null;
  const shareImage = useShareImage(captureRef);
  const sizeOptions = Object.keys(CARD_SIZES).map((value) => ({ value, label: t(`share:size.${value}`) }));

  const shareCard = () => shareImage.mutate(
    { ...CARD_SIZES[sizeName], fileName: `tinless-${sizeName}.png` },
    { onError: () => showToast(t('share:failed'), 'error') },
  );
  const footer = (
    <Button icon="share-outline" label={t('share:send')} isBusy={shareImage.isPending} onPress={shareCard} />
  );

  return (
    <Screen footer={footer}>
      <CardPreview sizeName={sizeName} captureRef={captureRef}>
        <ShareCard
          record={record}
          sizeName={sizeName}
          names={shouldShowNames ? names : null}
          note={shouldShowNote ? note : null}
        />
      </CardPreview>
      <SegmentedControl label={t('share:size.label')} options={sizeOptions} value={sizeName} onChange={setSizeName} />
      {(names || note) && (
        <ListGroup>
          {names && (
            <SwitchRow icon="person-outline" title={t('share:showNames')} isOn={shouldShowNames} onChange={setShouldShowNames} />
          )}
          {note && (
            <SwitchRow icon="chatbox-outline" title={t('share:showNote')} isOn={shouldShowNote} onChange={setShouldShowNote} />
          )}
        </ListGroup>
      )}
    </Screen>
  );
}

ShareCardScreen.propTypes = { record: recordPropType.isRequired };

export default withSessionRecord(ShareCardScreen, { skeletonHeights: [440, 44] });
