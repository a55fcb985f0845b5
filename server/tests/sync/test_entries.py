from quotaline.sync.entries import ID_SIZE, put_entry

FIRST_ENTRY = bytes(range(24))
SECOND_ENTRY = bytes(range(24, 48))
NEW_STAMP = b"12345678"


def test_entry_replaces_the_one_with_its_id():
    entry = SECOND_ENTRY[:ID_SIZE] + NEW_STAMP

    assert put_entry(FIRST_ENTRY + SECOND_ENTRY, entry) == FIRST_ENTRY + entry


def test_id_that_equals_bytes_across_two_entries_is_appended():
    packed_entries = FIRST_ENTRY + SECOND_ENTRY
    entry = packed_entries[12 : 12 + ID_SIZE] + NEW_STAMP

    assert put_entry(packed_entries, entry) == packed_entries + entry
