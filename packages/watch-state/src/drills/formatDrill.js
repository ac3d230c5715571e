/** Returns, for example, "Backhand drive". */
export function formatDrillName({ shotType, strokeSide }, t) {
  return t('drill:name', {
    side: t(`terms:strokeSide.${strokeSide}`), shot: t(`terms:shotNoun.${shotType}`, { count: 1 }),
  });
}

export function formatSetPlan({ setCount, setSize }, t) {
  return setCount === null ? t('drill:sets.open') : t('drill:sets.plan', { setCount, setSize });
}
