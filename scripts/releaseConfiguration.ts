type Environment = Record<string, string | undefined>;

function findApiUrlErrors(apiUrl = ''): string[] {
  if (/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    return [];
  }
  return [`A release build requires an https EXPO_PUBLIC_API_URL; received "${apiUrl}".`];
}

/** Google's SDK throws at sign-in unless the app declares the reversed client id as a URL scheme. */
function findGoogleSchemeErrors(environment: Environment): string[] {
  const clientId = environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!clientId) {
    return [];
  }
  const expectedScheme = clientId.split('.').reverse().join('.');
  if (environment.GOOGLE_REVERSED_CLIENT_ID === expectedScheme) {
    return [];
  }
  return [`Set GOOGLE_REVERSED_CLIENT_ID = ${expectedScheme} in ios/Sidestage.local.xcconfig.`];
}

/** `environment` holds the .env values and, on iOS, Xcode's build settings. */
export function findReleaseConfigurationErrors(
  platform: string | undefined,
  environment: Environment,
): string[] {
  return [
    ...findApiUrlErrors(environment.EXPO_PUBLIC_API_URL),
    ...(platform === 'ios' ? findGoogleSchemeErrors(environment) : []),
  ];
}
