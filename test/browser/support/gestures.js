export async function dragBy(locator, { x = 0, y = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: 20,
  });
  await mouse.up();
}
