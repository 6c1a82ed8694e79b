import { ProductPicture } from '@/components';
import { useServices } from '@/context';
import type { CatalogProduct } from '@/store/catalog';

interface ProductPhotoProps {
  product: Pick<CatalogProduct, 'name' | 'photoUrl' | 'categoryId'>;
  size?: number;
  isFrameless?: boolean;
}

export function ProductPhoto({ product: { name, photoUrl, categoryId }, ...props }: ProductPhotoProps) {
  const { apiBaseUrl } = useServices();
  return <ProductPicture name={name} uri={photoUrl && apiBaseUrl + photoUrl} categoryId={categoryId} {...props} />;
}
