from sqlalchemy import func, select

from quotaline.core.database import open_transaction
from quotaline.targets.models import TargetRecomputation
from quotaline.targets.tasks import recompute_targets
from tests.support.concurrency import run_concurrently
from tests.support.targets import build_rep_share, create_split, create_target, insert_due_opportunity


def move_opportunity(org, opportunity, stage_name):
    response = org.manager.update("opportunities", opportunity, stageId=org.stage_ids[stage_name])
    assert response.status_code == 200, response.text
    return response.json()


def win_opportunity(org, amount):
    opportunity = insert_due_opportunity(org, org.rep, amount, "2027-03-01")
    return move_opportunity(org, org.rep.get(f"/opportunities/{opportunity.id}").json(), "Won")


def list_reached_subjects(actor):
    return [item["subject"] for item in actor.list("notifications") if item["kind"] == "target_reached"]


def test_win_below_the_target_notifies_nobody(org, north_target):
    win_opportunity(org, "99999.99")

    recompute_targets()

    assert list_reached_subjects(org.manager) == []


def test_reaching_a_rep_target_notifies_the_rep_and_the_nearest_manager(org, north_target):
    create_split(org.manager, north_target, build_rep_share(org.rep, "40000"))
    win_opportunity(org, "40000")

    recompute_targets()

    subjects = [list_reached_subjects(actor) for actor in (org.rep, org.manager, org.colleague)]
    assert subjects == [["Maya Chen"], ["Maya Chen"], []]


def test_reaching_a_territory_target_notifies_its_members(org):
    create_target(org.manager, org.north_a_id)
    win_opportunity(org, "100000")

    recompute_targets()

    assert list_reached_subjects(org.colleague) == ["North-A"]


def test_concurrent_workers_notify_once(org, north_target):
    win_opportunity(org, "100000")
    win_opportunity(org, "5000")

    run_concurrently(recompute_targets, recompute_targets)

    assert list_reached_subjects(org.manager) == ["North"]


def test_winning_again_after_a_reopening_does_not_notify_again(org, north_target):
    win = win_opportunity(org, "100000")
    recompute_targets()
    reopened_opportunity = move_opportunity(org, win, "Proposal")
    recompute_targets()
    move_opportunity(org, reopened_opportunity, "Won")

    recompute_targets()

    assert list_reached_subjects(org.manager) == ["North"]


def test_raised_target_notifies_when_it_is_reached(org, north_target):
    win_opportunity(org, "100000")
    recompute_targets()
    org.manager.update("targets", north_target, amount="150000")
    win_opportunity(org, "50000")

    recompute_targets()

    assert list_reached_subjects(org.manager) == ["North", "North"]


def test_task_empties_the_queue(org):
    win_opportunity(org, "1")

    recompute_targets()

    with open_transaction() as session:
        assert session.scalar(select(func.count()).select_from(TargetRecomputation)) == 0
