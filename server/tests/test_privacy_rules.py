"""Walks the schema, so that a new table cannot be left out of the export or the erasure."""

import re

import pytest
from sqlalchemy import Column, ForeignKey, MetaData, Table, Uuid

from app.models import load_metadata
from app.privacy import list_table_rules

# These outlive their owner, so their child rows are personal only if they name a user themselves.
ORGANIZATION_TABLE_NAMES = {"partners", "clubs"}
USER_ID_COLUMN = re.compile(r"(user|owner|rider|author|admin|staff|operator|reporter)_id$")
SECRET_COLUMN = re.compile(r"password|seed|secret|token|digest|storage_key")


def find_personal_tables(metadata):
    """Return the tables that refer to a user, directly or through a parent."""
    personal_tables = {metadata.tables["users"]}
    # sorted_tables lists a parent before its children.
    for table in metadata.sorted_tables:
        parents = {key.column.table for key in table.foreign_keys} & personal_tables
        if any(parent.name not in ORGANIZATION_TABLE_NAMES for parent in parents):
            personal_tables.add(table)
    return sorted(personal_tables, key=lambda table: table.name)


PERSONAL_TABLES = find_personal_tables(load_metadata())
RULES = list_table_rules()

for_each_rule = pytest.mark.parametrize("rule", RULES, ids=lambda rule: rule.table.name)


def test_walk_finds_a_table_through_its_parent():
    metadata = MetaData()
    Table("users", metadata, Column("id", Uuid))
    Table("helmets", metadata, Column("id", Uuid), Column("user_id", ForeignKey("users.id")))
    Table("visors", metadata, Column("helmet_id", ForeignKey("helmets.id")))
    Table("colours", metadata, Column("id", Uuid))
    assert [table.name for table in find_personal_tables(metadata)] == [
        "helmets",
        "users",
        "visors",
    ]


@pytest.mark.parametrize("table", PERSONAL_TABLES, ids=lambda table: table.name)
def test_personal_table_has_one_export_rule(table):
    rule_count = sum(rule.table is table for rule in RULES)
    assert rule_count == 1, f"Declare one TableRule for {table.name} in app/privacy/."


@for_each_rule
def test_every_reference_to_a_user_has_an_erasure_rule(rule):
    unhandled_columns = [
        key.parent.name
        for key in rule.table.foreign_keys
        if key.column.table in PERSONAL_TABLES
        and key.column.table.name not in ORGANIZATION_TABLE_NAMES
        and not (key.ondelete or rule.erase or key.parent.name in rule.anonymized_values)
    ]
    assert unhandled_columns == []


def test_every_user_id_column_is_a_foreign_key():
    untracked_columns = [
        str(column)
        for table in load_metadata().sorted_tables
        for column in table.columns
        if USER_ID_COLUMN.search(column.name) and not column.foreign_keys
    ]
    assert untracked_columns == []


@for_each_rule
def test_rule_names_existing_columns(rule):
    assert {*rule.excluded_columns, *rule.anonymized_values} <= set(rule.table.columns.keys())


@for_each_rule
def test_rule_exports_no_secret(rule):
    exported_columns = set(rule.table.columns.keys()) - set(rule.excluded_columns)
    assert [name for name in exported_columns if SECRET_COLUMN.search(name)] == []
