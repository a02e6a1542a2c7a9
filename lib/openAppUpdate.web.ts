/** A reload fetches the deployed web build. */
export async function openAppUpdate(): Promise<void> {
  window.location.reload();
}
