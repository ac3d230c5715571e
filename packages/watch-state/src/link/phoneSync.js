import {
  getChecksum, parseDocument, phoneMessageFormat, TRANSFER_SCHEMA_VERSION,
} from '@tinless/core';

/** Applies the phone's messages, and reports to it what it lacks. docs/sync.md has the protocol. */
export function createPhoneSync({
  settings, styles, outbox, finalizer,
}) {
  const reportProfileIds = new Set();
  /** Reports sent since the last sync request. The phone answers each, so a repeat could loop. */
  const sentReportChecksums = new Set();
  /** The settings message whose syncRequest waits for the end of play, or null. */
  let requestMessage = null;
  let isReportRequired = false;

  /** Returns 'phone' or 'watch' when that device has the older transfer version, else null. */
  function getOutdatedDevice() {
    const { phoneTransferVersion } = settings.getSettings();
    if ([null, TRANSFER_SCHEMA_VERSION].includes(phoneTransferVersion)) return null;
    return phoneTransferVersion < TRANSFER_SCHEMA_VERSION ? 'phone' : 'watch';
  }

  function checkStyle(profileId, checksum) {
    const isSynced = styles.isSynced(profileId, checksum, outbox.listSessionIds());
    if (!isSynced) reportProfileIds.add(profileId);
  }

  function checkSkillLevel({ id, skillLevelUpdatedAt }) {
    if (settings.getProfile(id).skillLevelUpdatedAt > skillLevelUpdatedAt) reportProfileIds.add(id);
  }

  /** Both hosts repeat the latest settings at each launch, so a request is handled once by id. */
  function handleSettings(message) {
    settings.mergePhoneSettings(message);
    const { syncRequest } = message;
    if (syncRequest && syncRequest.id !== settings.getSettings().handledSyncRequestId) {
      requestMessage = message;
    }
  }

  function handleStyle(message) {
    styles.applySnapshot(message);
    checkStyle(message.profileId, message.snapshot.checksum);
  }

  /** Ignores an invalid or newer-version message: pending sessions stay in the outbox. */
  function handleMessage(messageText) {
    const { kind, value: message, schemaVersion } = parseDocument(messageText, phoneMessageFormat);
    if (kind === 'invalid') return;
    if (message?.kind === 'ack') {
      outbox.removeFiles(message.sessionIds, finalizer.retryFailedSessions);
      return;
    }
    if (message?.kind === 'settings') handleSettings(message);
    if (message?.kind === 'style') handleStyle(message);
    settings.updateSettings({ phoneTransferVersion: schemaVersion });
  }

  function handleSyncRequest({ profiles, syncRequest }) {
    outbox.requestResend(syncRequest.inboxSessionIds);
    profiles.forEach(checkSkillLevel);
    Object.entries(syncRequest.styleChecksumByProfileId)
      .forEach(([profileId, checksum]) => checkStyle(profileId, checksum));
    isReportRequired = syncRequest.isReportRequired;
    sentReportChecksums.clear();
    settings.updateSettings({ handledSyncRequestId: syncRequest.id });
  }

  function describeProfile(id) {
    const { skillLevel, skillLevelUpdatedAt } = settings.getProfile(id);
    return {
      id, skillLevel, skillLevelUpdatedAt, ...styles.getReportFields(id, outbox.listSessionIds()),
    };
  }

  function sendReport() {
    const profiles = [...reportProfileIds].map(describeProfile);
    const checksum = getChecksum(profiles);
    reportProfileIds.clear();
    isReportRequired = false;
    if (sentReportChecksums.has(checksum)) return;
    sentReportChecksums.add(checksum);
    outbox.addReport({ transferVersion: TRANSFER_SCHEMA_VERSION, profiles });
  }

  /** Called after each event outside play. */
  function runDueWork() {
    if (requestMessage) handleSyncRequest(requestMessage);
    requestMessage = null;
    settings.takeEditedProfileIds().forEach((id) => reportProfileIds.add(id));
    // A phone of another version would count a report as a session that it cannot read.
    const canReport = settings.getSettings().phoneTransferVersion === TRANSFER_SCHEMA_VERSION;
    if (canReport && (isReportRequired || reportProfileIds.size > 0)) sendReport();
    outbox.sendDueFiles();
  }

  return { handleMessage, runDueWork, getOutdatedDevice };
}
