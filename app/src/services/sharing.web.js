export const copyText = async text => navigator.clipboard.writeText(text);

/** Rejects where there is no share sheet, as on most desktops. Closing the sheet is no failure. */
export async function shareText(text) {
  try {
    await navigator.share({text});
  } catch (error) {
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
}
