// Compiles the code that runs inside web views into the modules under src/generated.
import { buildPageScript } from './bundles/pageScript';
import { buildPdfViewer } from './bundles/pdfViewer';
import { buildSourceScripts } from './bundles/sourceScripts';

void Promise.all([buildPageScript(), buildPdfViewer(), buildSourceScripts()]);
