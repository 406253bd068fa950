/** A system permission. As on a new install it starts undecided, and the user grants a request. */
export function createFakePermission() {
  let permission = { isGranted: false, canAskAgain: true };
  let requestResult = { isGranted: true, canAskAgain: true };

  return {
    async getPermission() {
      return permission;
    },
    async requestPermission() {
      if (!permission.isGranted && permission.canAskAgain) permission = requestResult;
      return permission;
    },

    // Controls

    isPermissionGranted: () => permission.isGranted,
    /** Sets the current state. `{ isGranted: false }` is a denial that no request changes. */
    setPermission({ isGranted, canAskAgain = isGranted }) {
      permission = { isGranted, canAskAgain };
    },
    /** Sets the user's answer to the system dialog. */
    setPermissionRequestResult({ isGranted, canAskAgain = isGranted }) {
      requestResult = { isGranted, canAskAgain };
    },
  };
}
