import { range } from 'es-toolkit';

export function findSignaturePad(page) {
  return page.getByRole('img', { name: /^(Sign here|Firma aquí)/ });
}

export async function drawSignature(page) {
  await findSignaturePad(page).hover({ position: { x: 30, y: 70 } });
  const { x, y } = await findSignaturePad(page).boundingBox();
  await page.mouse.down();
  for (const index of range(1, 12))
    await page.mouse.move(x + 30 + index * 20, y + 65 + 40 * Math.sin(index * 2));
  await page.mouse.up();
}
