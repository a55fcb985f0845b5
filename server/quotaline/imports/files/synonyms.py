"""The headers that mean each field. Case, accents, spaces and punctuation are ignored."""

from quotaline.imports.schemas import ImportEntity, ImportField

# From a field to its comma-separated headers. A field's own name always matches as well.
Synonyms = dict[ImportField, str]

# Words that qualify a header without changing its field, as in "Person - Phone - Work".
QUALIFIERS = frozenset(
    {"person", "lead", "contact", "deal", "opportunity", "user", "value", "your"}
    | {"work", "home", "business", "office", "other", "primary", "main", "direct", "billing", "mailing"}
)
# "Name" is a person in one tool and a deal's title in another, so it yields to a more specific header.
GENERIC_NAME_HEADERS = "name, nombre, nom, nome, naam, 名称"

NAME_PARTS: Synonyms = {
    "firstName": "first, given name, forename, fname, vorname, prénom, nombre de pila, voornaam, 名",
    "middleName": "additional name, segundo nombre",
    "lastName": "last, surname, family name, lname, nachname, familienname, apellido, apellidos, "
    "nom de famille, sobrenome, cognome, achternaam, 姓",
}
PERSON_NAME = (
    "full name, display name, contact, contact name, contact person, person, person name, lead, lead name, "
    "attendee, attendee name, nombre completo, nombre y apellidos, contacto, ansprechpartner, kontakt, "
    "nom complet, 姓名, 联系人, 联系人名称, 联系人姓名"
)
COMPANY = (
    "company, company name, organization, organisation, organization name, organisation name, org, account, "
    "account name, company / account, associated company, customer, customer name, client, client name, "
    "business, business name, employer, firm, empresa, compañía, organización, cliente, cuenta, "
    "razón social, firma, firmenname, unternehmen, kunde, société, entreprise, azienda, bedrijf, "
    "公司, 公司名称, 单位, 客户, 客户名称, 企业名称"
)
PHONE = (
    "phone number, phone no, telephone, telephone number, tel, tel no, mobile, mobile phone, mobile number, "
    "mobile no, mobile phone number, phone mobile, cell, cell phone, contact number, company phone, "
    "whatsapp, teléfono, "
    "móvil, celular, telefon, telefonnummer, handy, mobil, téléphone, portable, telefone, telefoon, "
    "电话, 手机, 手机号, 手机号码, 电话号码, 联系电话, 联系人电话"
)
EMAIL = (
    "email address, email id, mail, correo, correo electrónico, e-mail-adresse, courriel, adresse e-mail, "
    "邮箱, 电子邮件, 电子邮箱"
)
NOTES = "note, notes, description, comment, comments, remarks, notas, comentarios, descripción, notizen, 备注"
OWNER: Synonyms = {
    "owner": "owner name, account owner, company owner, account manager, assigned to, assignee, rep, "
    "sales rep, sales agent, salesperson, agent, responsible, propietario, responsable, vendedor, 负责人",
    "ownerEmail": "rep email, sales rep email, correo del responsable",
}
TERRITORY = (
    "territories, territory path, region, regional office, team, sales team, area, territorio, zona, "
    "gebiet, 区域"
)
EXTERNAL_ID = "id, record id, legacy id, id externo"
CUSTOMER_ID = (
    "customer id, account id, company id, client id, organization id, customer number, id de cliente"
)
CUSTOMER: Synonyms = {"customer": COMPANY, "customerExternalId": f"{CUSTOMER_ID}, associated company id"}
CURRENCY = "currency code, currency iso code, moneda, divisa, währung, devise, 币种"

SYNONYMS_BY_ENTITY: dict[ImportEntity, Synonyms] = {
    ImportEntity.LEADS: {
        "name": PERSON_NAME,
        **NAME_PARTS,
        "company": COMPANY,
        "phone": PHONE,
        "email": EMAIL,
        "notes": NOTES,
    },
    ImportEntity.USERS: {
        "name": f"{PERSON_NAME}, user, employee, employee name, rep, sales rep, sales agent, usuario",
        **NAME_PARTS,
        "email": EMAIL,
        "role": "profile, access level, rol, rolle, 角色",
        "territory": TERRITORY,
    },
    ImportEntity.CUSTOMERS: {
        "name": COMPANY,
        **OWNER,
        "territory": TERRITORY,
        "lifecycle": "lifecycle stage, ciclo de vida",
        "industry": "sector, vertical, industria, branche, secteur, 行业",
        "phone": PHONE,
        "address": "full address, street, street address, location, dirección, adresse, anschrift, 地址, "
        "address line, city, town, state, province, state / province, state / region, postal code, "
        "postcode, zip, zip code, zip / postal code, country, country / region, calle, ciudad, provincia, "
        "código postal, país, straße, plz, ort, land",
        "externalId": f"{EXTERNAL_ID}, {CUSTOMER_ID}",
    },
    ImportEntity.CONTACTS: {
        "name": PERSON_NAME,
        **NAME_PARTS,
        **CUSTOMER,
        "title": "job title, position, job position, organization title, role, cargo, puesto, 职位",
        "phone": PHONE,
        "email": EMAIL,
    },
    ImportEntity.PRODUCTS: {
        "name": "product, product name, item, item name, producto, artículo, produkt, bezeichnung, 产品名称",
        "code": "product code, item code, item number, part number, sku, reference, internal reference, "
        f"product id, código, referencia, artikelnummer, 产品编码, external id, {EXTERNAL_ID}",
        "unitPrice": "price, list price, sales price, standard price, precio, precio unitario, preis, 单价",
        "currency": CURRENCY,
        "description": f"{NOTES}, product description, details",
        "active": "is active, enabled, activo",
    },
    ImportEntity.OPPORTUNITIES: {
        "title": "opportunity, opportunity name, deal, deal name, subject, título, oportunidad, 商机名称",
        **CUSTOMER,
        **OWNER,
        "stage": "stage name, sales stage, pipeline stage, etapa, fase, phase, 阶段",
        "status": "won status, state, estado, statut, 状态",
        "amount": "value, deal value, close value, deal size, revenue, expected revenue, total, "
        "total amount, importe, monto, valor, betrag, montant, 金额",
        "currency": CURRENCY,
        "closeDate": "closing date, close, date, fecha de cierre, fecha, abschlussdatum, 成交日期",
        "expectedClose": "expected close date, expected closing, estimated close date, cierre previsto",
        "closedAt": "closed, closed on, closed date, date closed, actual close date, won date, won time, "
        "lost date, lost time",
        "product": "product name, product code, sku, item, producto, produkt, 产品",
        "quantity": "qty, units, cantidad, menge, 数量",
        "lineItems": "",
        "probability": "win probability, probabilidad",
        "lostReason": "loss reason, closed lost reason, reason lost, motivo de pérdida",
        "createdAt": "created, created on, created date, create date, engage date, fecha de creación",
        "externalId": EXTERNAL_ID,
    },
}
