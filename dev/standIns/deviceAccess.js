const INITIAL_STATE = {
  permission: 'unrequested',
  permissionAnswer: 'granted',
  isBroken: false,
};

/** The permission and failure state that the camera and motion stand-ins have in common. */
export function createDeviceAccess({ persistence, key }) {
  const readState = () => persistence.readValue(key) ?? INITIAL_STATE;
  const updateState = changes =>
    persistence.writeValue(key, { ...readState(), ...changes });

  return {
    getPermission: async () => readState().permission,
    // Like the system dialog, only the first request asks; Settings changes it later.
    async requestPermission() {
      if (readState().permission === 'unrequested') {
        updateState({ permission: readState().permissionAnswer });
      }
      return readState().permission;
    },

    setPermission: permission => updateState({ permission }),
    setPermissionAnswer: permissionAnswer => updateState({ permissionAnswer }),
    setBroken: isBroken => updateState({ isBroken }),
    isBroken: () => readState().isBroken,
    isUsable: () =>
      readState().permission === 'granted' && !readState().isBroken,
  };
}
