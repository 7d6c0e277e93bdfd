// pdf.js's legacy build calls these without a polyfill, and iOS has them only from 17.4.
import 'core-js/modules/es.array-buffer.transfer-to-fixed-length';
import 'core-js/modules/es.promise.with-resolvers';
