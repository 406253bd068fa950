export function convertPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}
