import { type Entitlement, FREE_ENTITLEMENT } from '../../domain/purchase/entitlement';
import type { Session } from '../Database';
import { entitlements } from '../schema';

export async function selectEntitlement(session: Session): Promise<Entitlement> {
  const [entitlement] = await session.select().from(entitlements);
  return entitlement ?? FREE_ENTITLEMENT;
}

export async function replaceEntitlement(
  session: Session,
  entitlement: Entitlement & { productId: string },
): Promise<void> {
  await session.delete(entitlements);
  await session.insert(entitlements).values(entitlement);
}
