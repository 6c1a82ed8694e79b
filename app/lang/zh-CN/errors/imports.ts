import type { importsErrors as source } from '../../en/errors/imports';
import type { ChineseTranslation } from '../../types';

export const importsErrors: ChineseTranslation<typeof source> = {
  import_file_unreadable: '读不了这个文件。请选没有损坏、没设密码的 .xlsx、.xls 或 CSV 文件。',
  import_file_password_protected: '这个文件有密码，请去掉密码另存一份再导入。',
  import_file_empty: '这个文件是空的，表头下面没有内容。',
  import_columns_missing: '文件里缺少必需的列。',
  import_mapping_invalid: '文件有变动，请重新选择。',
  import_row_limit: '文件超过 {{limit}} 行，请拆成几个文件分别导入。',
  import_resource_limit: '表格范围太大。请把内容复制到新表格，或者另存为 CSV。',
};
