const SWIPE_DISTANCE = 140;

/** Swipes the History row at the locator row to the left, which uncovers its Delete button. */
export async function swipeRowLeft(row) {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}

export async function filterByPlayer(phone, name) {
  await phone.getByRole('button', { name: /^Player:/ }).click();
  await phone.getByRole('radio', { name }).click();
}
