export const importsErrors = {
  import_file_unreadable: 'This file cannot be read. Choose an undamaged .xlsx, .xls or CSV file without a password.',
  import_file_password_protected: 'This file has a password. Save a copy without it and choose that.',
  import_file_empty: 'This file has no rows below its header.',
  import_columns_missing: 'A required column was not found in this file.',
  import_mapping_invalid: 'The file has changed. Choose it again.',
  import_row_limit: 'The file has more than {{limit}} rows. Split it into smaller files.',
  import_resource_limit: 'The sheet covers too many cells. Copy your rows into a new file, or save it as CSV.',
};
