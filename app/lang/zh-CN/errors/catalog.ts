import type { catalogErrors as source } from '../../en/errors/catalog';
import type { ChineseTranslation } from '../../types';

export const catalogErrors: ChineseTranslation<typeof source> = {
  duplicate_barcode: '这个条码已经给“{{name}}”用了。',
  duplicate_plu: '这个秤码已经给“{{name}}”用了。',
  duplicate_category: '已经有这个分类了。',
  category_limit: '分类最多 {{limit}} 个。',
  category_order_mismatch: '分类刚有变动，请确认顺序后再保存。',
  invalid_weight_unit: '称重商品只能按公斤或斤卖。',
  stock_already_tracked: '“{{name}}”已经在记库存，要改数量请用盘点。',
  stock_not_tracked: '“{{name}}”没有记库存。',
  not_an_image: '这个文件不是图片，请选 JPG 或 PNG 图片。',
  photo_resource_limit: '图片太大，处理不了，请换一张小一点的。',
  too_many_pixels: '图片超过 {{limitMegapixels}} 百万像素，请换一张小一点的。',
};
