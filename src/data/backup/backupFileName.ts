import { getCalendarDate } from '../../domain/dates';

const BACKUP_FILE_EXTENSION = '.qpcrbackup';

export function createBackupFileName(createdAt: number): string {
  return `qPCR-${getCalendarDate(createdAt)}${BACKUP_FILE_EXTENSION}`;
}

export function isBackupFileName(fileName: string): boolean {
  return fileName.toLowerCase().endsWith(BACKUP_FILE_EXTENSION);
}
