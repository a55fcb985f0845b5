import { addTerritory, addUser, type EmptyCompany } from '@/dev/client/companies';
import type { SignedInUser } from '@/dev/client/signIn';

const USER_NAME =
  'Alejandra María de los Ángeles Fernández-Villaverde y Álvarez de Toledo Montenegro Santamaría de la Concepción Etxeberria';
const TERRITORY_NAME = 'Cuentas estratégicas de Castilla-La Mancha y de Extremadura';

/** Adds a rep and their territory, each with about the longest name that is allowed. */
export async function addLongNamedRep(
  company: EmptyCompany,
): Promise<{ rep: SignedInUser; territory: { id: string; name: string } }> {
  const id = await addTerritory(company, { name: TERRITORY_NAME });
  const rep = await addUser(company, {
    displayName: USER_NAME.slice(0, 120),
    email: 'alejandra.fernandez-villaverde.alvarez.de.toledo@example.com',
    territoryIds: [id],
  });
  return { rep, territory: { id, name: TERRITORY_NAME } };
}
