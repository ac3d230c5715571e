/** Returns, for example, "Backhand drive", or "Drive" when strokeSide is null. */
export function formatDrillName({ shotType, strokeSide }, t) {
  if (strokeSide === null) return t(`terms:shotType.${shotType}`);
  return t('drill:name', {
    side: t(`terms:strokeSide.${strokeSide}`), shot: t(`terms:shotNoun.${shotType}`, { count: 1 }),
  });
}

export function formatSetPlan({ setCount, setSize }, t) {
  return setCount === null ? t('drill:sets.open') : t('drill:sets.plan', { setCount, setSize });
}
