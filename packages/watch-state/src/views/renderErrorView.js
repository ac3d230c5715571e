import { createTranslator } from '../locales/translator.js';
import {
  createIconBlock, createListView, createMessageBlocks, createPrimaryButtonBlock,
} from './parts.js';

/** Returns the list that a host shows when its own drawing fails. The host handles the action. */
export function createRenderErrorView() {
  const t = createTranslator();
  return createListView([
    ...createMessageBlocks('renderError', createIconBlock('warning', 'yellow'), t),
    createPrimaryButtonBlock('redraw', t('tryAgain')),
  ]);
}
