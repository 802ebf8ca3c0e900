import sharp from 'sharp';

const image = (name) => sharp(`assets/brand/${name}.png`);

test('the store icon is 1024 px with no alpha channel', async () => {
  expect(await image('icon').metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each(['adaptive-foreground', 'adaptive-monochrome'])(
  "%s fills Android's 66 dp safe zone and stays inside it",
  async (name) => {
    const { data, info } = await image(name)
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width } = info;
    const { hypot, floor, max } = Math;
    const fromCentre = (pixel) =>
      hypot((pixel % width) - width / 2, floor(pixel / width) - width / 2);
    const reach = data.reduce(
      (far, alpha, pixel) => (alpha ? max(far, fromCentre(pixel)) : far),
      0,
    );
    const diameterDp = ((2 * reach) / width) * 108;
    expect(diameterDp).toBeGreaterThan(48);
    expect(diameterDp).toBeLessThan(66);
  },
);
