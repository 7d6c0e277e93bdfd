// The script that is injected into every web page.
import { startHtmlDocument } from './startHtmlDocument';

startHtmlDocument();
