export type ExportFormat = 'mp3' | 'm4a' | 'wav' | 'flac';
