/** `setUp` returns `{ service, device }`, where `device` has the stand-in's controls. */
export function describePermissionContract(setUp) {
  describe('permission', () => {
    test('it starts as unrequested', async () => {
      expect(await setUp().service.getPermission()).toBe('unrequested');
    });

    test.each(['granted', 'denied'])(
      'the answer %s is returned and kept',
      async answer => {
        const { service, device } = setUp();
        device.setPermissionAnswer(answer);

        expect(await service.requestPermission()).toBe(answer);
        expect(await service.getPermission()).toBe(answer);
      },
    );

    test('a grant in Settings after a refusal needs no restart', async () => {
      const { service, device } = setUp();
      device.setPermissionAnswer('denied');
      await service.requestPermission();

      device.setPermission('granted');

      expect(await service.getPermission()).toBe('granted');
    });
  });
}
