"""Editing and erasing a member. Both depend on the member's orders, which `members` cannot import."""
