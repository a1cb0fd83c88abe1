from blinker import Signal

# Lets moderation, a higher layer, discard reports inside the deleting transaction. The sender is
# the class Post or Comment, and the keyword argument `ids` lists the deleted rows.
content_deleted = Signal()
