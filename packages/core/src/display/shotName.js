/** Returns, for example, "Backhand drive". t is i18next's. */
export function formatShotName({ shotType, strokeSide }, t) {
  return t('terms:shotName', {
    side: t(`terms:strokeSide.${strokeSide}`), shot: t(`terms:shotNoun.${shotType}`, { count: 1 }),
  });
}
