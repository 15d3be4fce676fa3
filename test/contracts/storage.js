/** `setUp` returns `{ service, failReads(), failWrites() }`. */
export function describeStorageContract(name, setUp) {
  describe(`storage contract: ${name}`, () => {
    let service;
    let device;

    beforeEach(() => {
      ({ service, ...device } = setUp());
    });

    test('an absent key reads as null', async () => {
      expect(await service.readValue('absent')).toBeNull();
    });

    test.each(['', 'Işık صباح ⏰'])(
      '"%s" is read back unchanged',
      async value => {
        await service.writeValues({ first: value });

        expect(await service.readValue('first')).toBe(value);
      },
    );

    test('a write replaces only its own keys', async () => {
      await service.writeValues({ first: '1', second: '2' });

      await service.writeValues({ first: '3' });

      expect(await service.readValue('first')).toBe('3');
      expect(await service.readValue('second')).toBe('2');
    });

    test('every written key is listed', async () => {
      await service.writeValues({ first: '1', second: '2' });

      expect(await service.listKeys()).toEqual(['first', 'second']);
    });

    test('a failed read rejects instead of reading as absent', async () => {
      device.failReads();

      await expect(service.readValue('first')).rejects.toThrow();
    });

    test('a failed write rejects', async () => {
      device.failWrites();

      await expect(service.writeValues({ first: '1' })).rejects.toThrow();
    });
  });
}
