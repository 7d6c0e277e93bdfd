const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** By default Android's WebView sends usage metrics and Safe Browsing look-ups to Google. */
const WEB_VIEW_METADATA = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withWebViewPrivacy(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    for (const [name, value] of Object.entries(WEB_VIEW_METADATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return config;
  });
};
