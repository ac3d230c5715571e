/** Opens the newest History row whose label matches name. */
export async function openSession(phone, name = /Synced$/) {
  await phone.getByRole('button', { name }).first().click();
}

export async function openShareCard(phone, name) {
  await openSession(phone, name);
  await phone.getByRole('button', { name: 'Share', exact: true }).click();
}

export async function goBack(phone) {
  await phone.getByLabel(/\bback$/).filter({ visible: true }).last().click();
}
