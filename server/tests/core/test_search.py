import json
from pathlib import Path

import pytest

# The app's search runs the same cases.
CASES = json.loads((Path(__file__).parents[1] / "fixtures" / "search_cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES, ids=lambda case: f"{case['query']} in {case['name']}")
def test_search_matches_normalized_substrings(org, case):
    org.rep.create("customers", name=case["name"], phone=case["phone"])

    assert bool(org.rep.list("customers", query=case["query"])) == case["isMatch"]
