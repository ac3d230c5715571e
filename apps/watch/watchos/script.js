import { FONT_FAMILIES } from '@tinless/core';
import { COLOR_BY_TOKEN, createRenderErrorView, createTextDispatcher } from '@tinless/watch-state';

// QuickJS has neither Intl nor console. Without Intl, i18next uses English plural rules and reads
// console to log a warning.
globalThis.console ??= {};

// Host/WatchScript.swift calls these globals. Each takes one string and returns one.
Object.assign(globalThis, {
  dispatchEventText: createTextDispatcher(),
  getResourcesText: () => JSON.stringify({
    colorByToken: COLOR_BY_TOKEN,
    fontFamilies: FONT_FAMILIES,
    errorLayout: createRenderErrorView(),
  }),
});
