// The script that a web page receives before its first capture, highlight or search.
import { registerPassageHandlers } from './registerPassageHandlers';

registerPassageHandlers();
