// The script that is injected into every web page.
import { startSelectionRuntime } from './startSelectionRuntime';

startSelectionRuntime();
