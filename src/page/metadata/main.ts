// Injected with the first capture from a web page.
import { PAGE_API_NAME } from '../../protocol/constants';
import { extractMetadata } from './extractMetadata';

window[PAGE_API_NAME]?.registerHandlers({ extractMetadata });
