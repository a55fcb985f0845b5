from datetime import datetime

import pytest

from tests.support.imports import (
    build_workbook,
    import_file,
    list_errors,
    list_imported,
    preview_file,
    send_file,
)
from tests.support.targets import create_target, get_progress

HEADER = "Owner,Account,Stage,Amount,Close date\n"
WIN = HEADER + 'Maya Chen,Borealis,Won,"$1,200.50",31 Mar 2025\n'
OPEN_ROW = "Maya Chen,Borealis,Discovery,500,\n"


@pytest.fixture(autouse=True)
def customer(org):
    return org.rep.create("customers", name="Borealis")


@pytest.fixture
def product(org):
    return org.admin.create("products", code="GR-1", name="Gate reader", unitPrice="450")


def import_opportunities(org, content, **options):
    return import_file(org.admin, "opportunities", content, **options)


def preview_opportunities(org, content, **options):
    return preview_file(org.admin, "opportunities", content, **options)


def list_opportunities(org, *field_names):
    return list_imported(org.admin, "opportunities", *field_names)


def list_unmatched(report):
    return [
        (group["kind"], value["value"], value["rowCount"])
        for group in report["unmatched"]
        for value in group["values"]
    ]


def test_win_counts_in_the_quarter_of_its_close_date(org):
    target = create_target(org.admin, org.north_id, periodStart="2025-01-01")
    import_opportunities(org, WIN + "Maya Chen,Borealis,Won,99,1 Apr 2025\n")
    assert get_progress(org.admin, target)["actual"] == "1200.50"


def test_import_posts_and_notifies_nothing(org):
    import_opportunities(org, WIN)
    assert (org.rep.list("feed"), org.rep.list("notifications")) == ([], [])


def test_win_activates_a_prospect(org, customer):
    import_opportunities(org, WIN)
    assert org.rep.read("customers", customer)["lifecycle"] == "active"


def test_past_win_does_not_reactivate_a_churned_customer(org, customer):
    org.rep.update("customers", customer, lifecycle="churned")
    import_opportunities(org, WIN)
    assert org.rep.read("customers", customer)["lifecycle"] == "churned"


def test_close_date_of_an_open_opportunity_is_its_expected_close(org):
    import_opportunities(org, HEADER + "Maya Chen,Borealis,Negotiation,,2099/3/1\n")
    assert list_opportunities(org, "expectedClose", "closedAt", "probability") == [("2099-03-01", None, 80)]


def test_opportunity_without_an_owner_column_belongs_to_its_customers_owner(org):
    import_opportunities(org, "Account,Stage\nBorealis,Discovery\n")
    assert list_opportunities(org, "ownerId") == [(org.rep.id,)]


def test_product_gives_the_title_and_a_line_item_worth_the_amount(org, product):
    import_opportunities(org, "Account,Stage,Product,Qty,Amount\nBorealis,Discovery,gr-1,2,800\n")
    line_item = {"productId": product["id"], "name": "Gate reader", "quantity": "2", "unitPrice": "400.00"}
    assert list_opportunities(org, "title", "lineItems") == [("Gate reader – Borealis", [line_item])]


def test_currency_symbol_sets_the_currency(org):
    import_opportunities(org, HEADER + 'Maya Chen,Borealis,Discovery,"1.200,50 €",\n')
    assert list_opportunities(org, "amount", "currency") == [("1200.50", "EUR")]


def test_workbook_cells_keep_their_types(org):
    header = ["Account", "Stage", "Amount", "Close date", "Probability"]
    import_opportunities(
        org,
        build_workbook(
            [header, ["Borealis", "Proposal", 100 / 3, datetime.fromisoformat("2099-04-03"), 0.35]]
        ),
    )
    assert list_opportunities(org, "amount", "expectedClose", "probability") == [("33.33", "2099-04-03", 35)]


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        ("Won,,1 Mar 2025", "required"),
        ("Won,5,", "required"),
        ("Won,5,1 Mar 2199", "date_in_future"),
        ("Won,5,last week", "invalid_date"),
        ("Won,12k,1 Mar 2025", "invalid_number"),
        ("Won,-5,1 Mar 2025", "out_of_range"),
        ("Won,0.125,1 Mar 2025", "too_many_decimals"),
    ],
)
def test_invalid_opportunity_is_reported_with_its_cause(org, cells, expected_code):
    assert list_errors(preview_opportunities(org, f"{HEADER}Maya Chen,Borealis,{cells}\n")) == [
        (2, expected_code)
    ]


def test_ambiguous_date_column_is_a_question_with_both_readings(org):
    (question,) = preview_opportunities(org, HEADER + "Maya Chen,Borealis,Won,5,03/04/2025\n")["questions"]
    assert (question["header"], question["answer"]) == ("Close date", None)
    assert [choice["value"] for choice in question["choices"]] == ["2025-04-03", "2025-03-04"]


def test_one_preview_asks_every_question(org):
    report = preview_opportunities(org, HEADER + "Nobody,Borealis,Won,1.200,03/04/2025\n")
    assert [question["header"] for question in report["questions"]] == ["Amount", "Close date"]


def test_import_with_an_open_question_writes_nothing(org):
    response = send_file(org.admin, "opportunities", WIN + "Maya Chen,Borealis,Won,5,03/04/2025\n")
    assert (response.json()["code"], list_opportunities(org)) == ("import_undecided", [])


def test_answer_decides_the_close_date(org):
    import_opportunities(
        org, HEADER + "Maya Chen,Borealis,Won,5,03/04/2025\n", formats={"Close date": "dayFirst"}
    )
    assert list_opportunities(org, "closedAt") == [("2025-04-03T16:00:00Z",)]


def test_preview_lists_each_unmatched_or_blank_value_once(org):
    content = "Owner,Account,Stage,Product\nNobody,,Engaging,Sensor\nNOBODY,Alder,Engaging,\n"
    assert list_unmatched(preview_opportunities(org, content)) == [
        ("owner", "Nobody", 2),
        ("customer", "", 1),
        ("customer", "Alder", 1),
        ("stage", "Engaging", 2),
        ("product", "Sensor", 1),
        ("product", "", 1),
    ]


def test_misspelt_value_gets_a_suggestion(org, product):
    report = preview_opportunities(org, "Account,Stage,Product\nBorealis,Closed Won,Gatereader\n")
    assert [group["values"][0]["suggestion"]["name"] for group in report["unmatched"]] == [
        "Won",
        "Gate reader",
    ]


@pytest.mark.parametrize(
    ("status", "expected_stage_name"), [("Won", "Won"), ("lost", "Lost"), ("Open", "Proposal")]
)
def test_closed_status_overrides_the_stage_column(org, status, expected_stage_name):
    header = "Deal - Organization,Deal - Stage,Deal - Status,Deal - Value,Deal - Closed on\n"
    import_opportunities(org, f"{header}Borealis,Proposal,{status},500,2025-03-01\n")
    assert list_opportunities(org, "stageId") == [(org.stage_ids[expected_stage_name],)]


def test_status_column_is_the_stage_of_a_row_without_one(org):
    import_opportunities(org, "Account,Status\nBorealis,Negotiation\n")
    assert list_opportunities(org, "stageId") == [(org.stage_ids["Negotiation"],)]


def test_mapped_value_takes_the_chosen_record(org):
    resolution = {"kind": "stage", "value": "Engaging", "action": "map", "target": org.stage_ids["Proposal"]}
    import_opportunities(org, "Account,Stage\nBorealis,engaging\n", resolutions=[resolution])
    assert list_opportunities(org, "stageId") == [(org.stage_ids["Proposal"],)]


def test_value_cannot_be_mapped_to_another_companys_record(org, other_org):
    resolution = {"kind": "owner", "value": "Nobody", "action": "map", "target": other_org.rep.id}
    response = send_file(
        org.admin, "opportunities", HEADER + "Nobody,Borealis,Discovery,,\n", resolutions=[resolution]
    )
    assert response.json()["code"] == "invalid_resolution"


def test_skipped_value_leaves_its_rows_out(org):
    resolution = {"kind": "customer", "value": "", "action": "skip"}
    report = import_opportunities(org, WIN + "Maya Chen,,Discovery,,\n", resolutions=[resolution])
    assert (report["createdCount"], report["skippedCount"]) == (1, 1)


def test_created_customer_belongs_to_the_opportunitys_owner(org):
    import_opportunities(
        org, HEADER + "Ravi Nair,Alder,Discovery,,\n" * 2, bulkActions={"customer": "create"}
    )
    assert list_imported(org.south_rep, "customers", "name", "territoryId") == [("Alder", org.south_id)]


def test_invalid_row_creates_no_customer(org):
    import_opportunities(org, WIN + "Maya Chen,Alder,Won,many,\n", bulkActions={"customer": "create"})
    assert list_imported(org.admin, "customers", "name") == [("Borealis",)]


def test_external_id_makes_a_second_import_add_nothing(org):
    content = "Opportunity ID,Account,Stage\nA1,Borealis,Discovery\n"
    assert [import_opportunities(org, content)["createdCount"] for _ in range(2)] == [1, 0]


def test_second_import_without_an_external_id_adds_nothing(org):
    assert [import_opportunities(org, WIN)["createdCount"] for _ in range(2)] == [1, 0]


def test_equal_rows_of_one_file_are_separate_opportunities(org):
    assert import_opportunities(org, HEADER + OPEN_ROW * 2)["createdCount"] == 2


def test_extended_file_adds_only_its_new_rows(org):
    import_opportunities(org, HEADER + OPEN_ROW)
    report = import_opportunities(org, WIN + OPEN_ROW * 2)
    assert (report["createdCount"], report["duplicateRowNumbers"]) == (2, [3])


def test_row_stays_a_duplicate_after_its_opportunity_is_edited(org):
    import_opportunities(org, HEADER + OPEN_ROW)
    org.rep.update("opportunities", org.rep.list("opportunities")[0], title="Fleet", amount="900")
    assert import_opportunities(org, HEADER + OPEN_ROW)["createdCount"] == 0


def test_row_stays_a_duplicate_after_a_spreadsheet_reformats_it(org):
    import_opportunities(org, WIN)
    assert (
        import_opportunities(org, HEADER + "Maya Chen,Borealis,Won,1200.5,3/31/2025\n")["createdCount"] == 0
    )


def test_row_that_another_company_imported_is_no_duplicate(org, other_org):
    import_file(other_org.admin, "opportunities", WIN, bulkActions={"customer": "create"})
    assert import_opportunities(org, WIN)["createdCount"] == 1


def test_retry_with_the_same_idempotency_key_returns_the_first_report(org):
    reports = [import_opportunities(org, WIN, headers={"Idempotency-Key": "import-1"}) for _ in range(2)]
    assert [report["createdCount"] for report in reports] == [1, 1]
