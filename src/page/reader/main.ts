// Injected when a capture from a web page needs a new saved copy.
import { PAGE_API_NAME } from '../../protocol/constants';
import { extractCopy } from './extractCopy';

window[PAGE_API_NAME]?.registerHandlers({ extractCopy });
