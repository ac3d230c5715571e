import {
  createBackControl, createLabelBlock, createLinkBlock, createListView, createTextBlock,
} from './parts.js';

const SECTION_IDS = ['sensors', 'storage', 'health', 'deleting'];

export function createPrivacyLinkBlock(t) {
  return createLinkBlock('openScreen:privacy', t('privacy:title'), 'muted');
}

export function createPrivacyView(_, t) {
  return createListView([
    createTextBlock('title', 'title', t('privacy:title')),
    createTextBlock('summary', 'body', t('privacy:summary')),
    ...SECTION_IDS.flatMap((id) => [
      createLabelBlock(id, t(`privacy:heading.${id}`)),
      createTextBlock(id, 'body', t(`privacy:body.${id}`)),
    ]),
  ], createBackControl('openScreen:home', t));
}
