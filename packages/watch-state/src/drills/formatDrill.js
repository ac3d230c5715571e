export function formatSetPlan({ setCount, setSize }, t) {
  return setCount === null ? t('drill:sets.open') : t('drill:sets.plan', { setCount, setSize });
}
