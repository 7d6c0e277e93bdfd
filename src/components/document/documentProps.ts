import type { DocumentStore } from '../../lib/store/document';

export interface DocumentProps {
  workspaceId: string;
  documentStore: DocumentStore;
}
