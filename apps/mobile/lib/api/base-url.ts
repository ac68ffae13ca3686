/** Without EXPO_PUBLIC_API_URL, the web app calls the origin that served it. */
export function getApiBaseUrl(): string {
  const baseUrl =
    process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin;
  if (!baseUrl)
    throw new Error(
      "EXPO_PUBLIC_API_URL must be set when building for iOS or Android",
    );
  return baseUrl.replace(/\/+$/, "");
}
